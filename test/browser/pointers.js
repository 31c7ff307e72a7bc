const STEPS = 6;
const REST_MS = 100;

export function mouseOf({ mouse }) {
  return pointer({
    press: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
    step: ({ x, y }) => mouse.move(x, y),
    lift: () => mouse.up(),
  });
}

/** Three fingers that can be on the screen at once. */
export async function fingersOf(page) {
  const devtools = await page.context().newCDPSession(page);
  const touching = new Map();
  const send = (type, touchPoints, timestamp) =>
    devtools.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp });
  return [1, 2, 3].map((id) => {
    const touch = (type, point) => send(type, [...touching.set(id, { id, ...point }).values()]);
    return pointer({
      press: (point) => touch("touchStart", point),
      step: (point) => touch("touchMove", point),
      // Dated as after a rest. Chromium takes a moving lift as a fling, and spends the next tap
      // on stopping it.
      async lift() {
        await send("touchEnd", [touching.get(id)], (Date.now() + REST_MS) / 1000);
        touching.delete(id);
      },
    });
  });
}

function pointer({ press, step, lift }) {
  let at;

  async function moveTo(to, steps = STEPS) {
    for (let done = 1; done <= steps; done += 1) {
      const share = done / steps;
      await step({ x: at.x + (to.x - at.x) * share, y: at.y + (to.y - at.y) * share });
    }
    at = to;
  }

  async function down(point) {
    at = point;
    await press(point);
  }

  async function drag(from, ...path) {
    await down(from);
    for (const point of path) await moveTo(point);
    await lift();
  }

  return { down, moveTo, up: lift, drag };
}
