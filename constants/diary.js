// An entry stores the name of its mood and prompt. Their words are in locales/.

export const MOODS = {
  excited: "🤩",
  happy: "😊",
  okay: "😐",
  sad: "😢",
  angry: "😠",
  loved: "🥰",
  proud: "😎",
  silly: "🤪",
  sleepy: "😴",
  worried: "😟",
};

export const EVERY_MOOD = Object.keys(MOODS);
export const FIRST_MOODS = EVERY_MOOD.slice(0, 5);

export const PROMPTS = [
  "best",
  "laugh",
  "kind",
  "learned",
  "proud",
  "tricky",
  "played",
  "superpower",
  "thanks",
  "noticed",
  "forward",
  "animal",
  "again",
  "brave",
  "invent",
  "wonder",
];

export const SECRET_CHOICES = ["🐶", "🍓", "🚀", "🌈", "⚽", "🐢", "🎈", "🍕", "⭐"];
