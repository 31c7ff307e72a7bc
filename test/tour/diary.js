import { button, text } from "../browser/actions.js";
import { createServerFamily } from "../serverFamily.js";

const avasDiary = ({ ava }) => `/child/${ava.id}/diary`;
const withoutKey = (server, demo) => ({ ...demo, secrets: {} });
const showing = (words) => (page) => text(page, words).first().waitFor();

function withAva(fields) {
  return async (server) => {
    const family = await createServerFamily(server);
    return { ...family, ava: await family.addChild(fields) };
  };
}

function showingCode(action) {
  return async (page) => {
    await button(page, action).click();
    await page.getByTestId("key-code").waitFor();
  };
}

export const stops = [
  { name: "pages", path: avasDiary, reach: showing("How was your day?") },
  { name: "empty", path: avasDiary, family: withAva(), reach: showing("How was your day?") },
  {
    name: "entry",
    path: avasDiary,
    async reach(page) {
      await button(page, /Biscuit caught/).click();
      await page.getByLabel("My page", { exact: true }).waitFor();
    },
  },
  { name: "locked", path: avasDiary, family: withoutKey, reach: showing("This needs a key") },
  { name: "secret", path: avasDiary, family: withAva({ pictureSecret: ["🐶", "🚀", "🐶"] }) },
  { name: "notes", path: "/parent/notes", reach: showing("Laying clothes out") },
  { name: "new-note", path: "/parent/notes/new", reach: showing("New note") },
  { name: "keys", path: "/parent/keys", reach: showing("Replace the code") },
  { name: "code", path: "/parent/keys", reach: showingCode("Show a code") },
  { name: "unlock", path: "/parent/keys", family: withoutKey, reach: showing("Enter a code") },
];
