// Each entry is an emoji, its name, then other words that should find it. Where two entries match
// equally well the earlier wins. After a change, run `node scripts/emoji.js` to redraw the art.
const GROUPS = {
  avatars: `🦊 fox; 🦖 dinosaur, rex; 🦄 unicorn; 🐼 panda; 🦁 lion, zoo; 🐯 tiger; 🐻 bear; 🐨 koala;
    🐵 monkey; 🐸 frog; 🐧 penguin; 🦉 owl; 🐙 octopus; 🐬 dolphin; 🐳 whale; 🦈 shark; 🦋 butterfly;
    🐝 bee; 🐞 ladybird, ladybug; 🦔 hedgehog; 🦒 giraffe; 🐘 elephant; 🦓 zebra; 🦥 sloth; 🦦 otter;
    🦩 flamingo; 🐷 pig; 🐮 cow; 🐺 wolf; 🐲 dragon; 🦕 sauropod, dinosaur; 🦀 crab; 🐥 chick; 🤖 robot;
    👽 alien; 🧚 fairy; 🧜 mermaid; 🦸 superhero; 🧙 wizard; 🚀 rocket, space`,
  washing: `🪥 toothbrush, teeth, toothpaste, brush; 🦷 tooth, floss, dentist; 🧼 soap, wash, hands;
    🛁 bath, bathtub, bathtime; 🚿 shower; 🚽 toilet, potty, loo, wee, bathroom; 🧻 toilet paper;
    💦 splash, face, rinse; 🫧 bubbles; 🧴 lotion, sunscreen, cream, shampoo, deodorant; 🪮 comb, hair;
    🪞 mirror; 👕 shirt, dressed, clothes, uniform; 👖 trousers, jeans; 👗 dress, outfit;
    👚 pyjamas, pajamas, pjs; 🩳 shorts; 🩲 underwear, pants; 🧦 socks; 👟 shoes, trainers, sneakers;
    🥾 boots, hike; 🧥 coat, jacket; 🧢 cap, hat; 🧣 scarf; 🧤 gloves; 👓 glasses; 🎀 ribbon, bow;
    💊 medicine, vitamins, pill; 🩹 plaster, bandage; 💅 nails`,
  food: `🥣 cereal, breakfast, porridge, bowl; 🍽️ plate, dinner, table, dishes, dishwasher, supper, eat;
    🥪 sandwich, lunch; 🍱 lunchbox; 🍎 apple, snack, fruit; 🍌 banana; 🍓 strawberry; 🍉 watermelon;
    🍇 grapes; 🥕 carrot; 🥦 broccoli, vegetables, veggies; 🍞 bread, toast; 🍳 egg, cook; 🥞 pancakes;
    🍕 pizza; 🍝 pasta, spaghetti; 🌮 taco; 🍔 burger, restaurant; 🥛 milk; 💧 water, drink;
    🥤 cup, bottle, smoothie; ☕ cocoa, tea; 🍴 cutlery, fork, knife; 🧁 cupcake, bake, baking;
    🍪 cookie; 🍦 ice cream; 🎂 cake, birthday`,
  school: `🎒 backpack, bag, schoolbag, pack, unpack; ✏️ pencil, homework, write, writing;
    📖 book, read, diary; 📚 stories, story, library; 📓 notebook, journal; 📝 worksheet, notes, test;
    🔤 letters, spelling, phonics; 🧮 abacus, maths, sums, count; 📏 ruler; ✂️ scissors, craft;
    🖍️ crayon, colour, color, draw; 📁 folder, papers, desk; 💻 laptop, computer; 🔬 microscope, science;
    🧪 experiment; 🌍 globe, world; 🏫 school; 🚌 bus; 🧠 brain, think, learn; 📋 clipboard, list, plan`,
  home: `🛏️ bed, bedroom; 🧸 teddy, toys, cuddly; 🧹 broom, sweep, tidy, vacuum, floor;
    🧺 basket, laundry, dirty, picnic, fold; 🧽 sponge, wipe, clean, dust; 🪣 bucket, mop;
    🗑️ bin, rubbish, trash; ♻️ recycling, recycle; 📦 box; 🏠 house, home; 🚪 door, leave;
    🛋️ sofa, couch, room, fort; 🪑 chair, seat, sit; 🪟 window, curtains; 💡 bulb, light, idea, hint;
    🔦 torch, flashlight; 🔌 plug, charge; ⏰ alarm, wake, clock; 🛒 trolley, shopping, groceries;
    📬 post, mail; 🔨 hammer, fix; 🔑 key`,
  pets: `🐶 dog, puppy; 🐕 dog walk, lead, leash; 🐱 cat, kitten, litter; 🐰 rabbit, bunny;
    🐹 hamster, cage; 🐠 fish, aquarium, tank; 🐦 bird; 🐢 turtle, tortoise; 🐴 horse, pony;
    🐔 chicken, hen; 🦴 bone, feed; 🐾 paws, pet; 🌱 seedling, grow, garden; 🪴 plant; 🌻 sunflower;
    🌷 tulip, flower; 🌳 tree, park, outside; 🍂 leaves, rake, autumn`,
  play: `🧩 puzzle, jigsaw; 🎲 dice, game, board; 🎮 video game, console; ♟️ chess; 🃏 cards;
    🧱 bricks, blocks, build, lego; 🎨 paint, art; 🎶 music, song, dj, playlist; 🎹 piano, practice, practise;
    🎸 guitar; 🎻 violin, instrument; 🥁 drum; 🎺 trumpet; 🎤 microphone, sing, karaoke;
    🎧 headphones, listen, audiobook; 💃 dance, disco; 🩰 ballet; ⚽ football, soccer, ball, sport;
    🏀 basketball; 🎾 tennis; 🏊 swim, swimming, pool; 🤸 cartwheel, exercise, stretch, gym;
    🧘 yoga, calm, breathe, breaths; 🥋 karate, judo; 🚲 bike, bicycle, cycle; 🛴 scooter; 🛹 skateboard;
    ⛸️ skating; 🪁 kite; 📺 television, tv, show; 📱 phone, tablet, screen`,
  outings: `🛝 playground, slide; 🏖️ beach, holiday, vacation; ⛺ tent, camp; 🚗 car, drive; 🚂 train;
    ✈️ plane; ⛵ boat, sail; 🚜 tractor, farm; 🚶 walk; 🏃 run; 🎡 fair, wheel; 🎢 roller coaster;
    🎪 circus; 🏰 castle; 🏛️ museum; 🎭 theatre; 🎳 bowling; ⛳ golf; 🗺️ map, trip, adventure, hunt;
    🧳 suitcase; ⛰️ mountain; 🌴 palm; 🐚 shell; 🔭 telescope, stargazing`,
  sky: `🌞 sunshine, morning; ☀️ sun, afternoon; 🌅 sunrise; 🌇 sunset, evening; 🌙 moon, bedtime, night, late;
    💤 sleep, nap, sleepover; ☁️ cloud; ☔ umbrella, rain; 🌈 rainbow; ❄️ snowflake, winter; ⛄ snowman`,
  rewards: `🎁 gift, present, surprise; 🍿 popcorn, movie, film; 🎬 cinema; 🎟️ ticket; 🏆 trophy; 🏅 medal;
    👑 crown, boss, king, queen; ⭐ star; 🌟 glowing star; ✨ sparkles; 🎉 party, celebrate; 🎈 balloon;
    💎 gem, treasure; 🪙 coin, money; 🪄 wand, magic; 🎯 target, goal; 🛍️ shop; 🔥 flame, fire, streak;
    📷 camera, photo; 🖼️ picture, frame`,
  moods: `😀 happy; 😊 glad, smile; 🙂 fine; 😂 laughing, funny, joke; 🥰 loved; 🤩 excited; 🥳 celebrating;
    😎 proud, cool; 🤪 silly; 😌 peaceful; 🤗 hug, cuddle; 🤔 thinking; 😐 okay; 😕 unsure; 😮 surprised;
    😴 sleepy, tired; 😟 worried; 😢 sad; 😠 angry, cross; 😨 scared; 🤒 poorly, sick, ill;
    😘 kiss, goodnight; ❤️ heart, love, kind`,
  signs: `✅ tick, check, done; 👍 thumbs up; 👏 clap; 👋 wave, hello, goodbye; 🙌 hooray; 💪 strong;
    🙏 thanks, pray, prayers; 🤝 handshake, help, share, friend; 👀 eyes, look; 💬 chat, talk, tell;
    📞 call; 💌 letter; 🔔 bell, reminder; ⏳ hourglass, wait; ⏱️ stopwatch, timer; 📅 calendar;
    📈 chart; 🔍 magnifier, find; 🔒 lock; 🔓 unlocked`,
};

// Keyboards disagree about variation selectors, and the picture is the same either way.
export function plainEmoji(emoji) {
  return emoji.replace(/[\uFE0E\uFE0F]/g, "");
}

export const EMOJI_GROUPS = Object.keys(GROUPS);

export const EMOJI_CATALOGUE = EMOJI_GROUPS.flatMap((group) =>
  GROUPS[group].split(/;\s+/).map((entry) => {
    const gap = entry.indexOf(" ");
    const keywords = entry.slice(gap + 1).split(", ");
    return { emoji: entry.slice(0, gap), name: keywords[0], keywords, group };
  }),
);
