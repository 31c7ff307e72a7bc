const SCHOOL_DAYS = [1, 2, 3, 4, 5];

export const CHILDREN = [
  { name: "Ava", avatar: "🦊", color: "coral" },
  { name: "Leo", avatar: "🦖", color: "teal" },
  { name: "Mina", avatar: "🦄", color: "violet" },
  { name: "Sam", avatar: "🐼", color: "leaf" },
];

export const ROUTINES = {
  morning: {
    title: "Morning",
    icon: "🌞",
    coinValue: 5,
    startTime: "07:00",
    steps: [
      ["Make my bed", "🛏️"],
      ["Get dressed", "👕"],
      ["Eat breakfast", "🥣"],
      ["Brush my teeth", "🪥", 120],
      ["Pack my bag", "🎒"],
    ],
  },
  pet: {
    title: "Feed Biscuit",
    icon: "🐶",
    coinValue: 3,
    startTime: "16:00",
    steps: [
      ["Fill the bowl", "🦴"],
      ["Fresh water", "💧"],
      ["Wash my hands", "🧼"],
    ],
  },
  homework: {
    title: "Homework",
    icon: "✏️",
    coinValue: 4,
    startTime: "16:30",
    days: SCHOOL_DAYS,
    steps: [
      ["Have a snack", "🍎"],
      ["Do my worksheet", "✏️"],
      ["Read for ten minutes", "📖", 600],
      ["Pack it all away", "🎒"],
    ],
  },
  tidying: {
    title: "Tidy up",
    icon: "🧹",
    coinValue: 3,
    startTime: "17:30",
    days: [0, 2, 4, 6],
    steps: [
      ["Toys in the box", "🧸"],
      ["Books on the shelf", "📚"],
      ["Clothes in the basket", "🧺"],
    ],
  },
  music: {
    title: "Piano practice",
    icon: "🎹",
    coinValue: 4,
    startTime: "18:00",
    days: SCHOOL_DAYS,
    steps: [
      ["Play my scales", "🎹", 300],
      ["Play my new piece", "🎶"],
      ["Play a favourite", "⭐"],
    ],
  },
  bedtime: {
    title: "Bedtime",
    icon: "🌙",
    coinValue: 4,
    startTime: "19:30",
    steps: [
      ["Have a bath", "🛁"],
      ["Brush my teeth", "🪥", 120],
      ["Tidy my toys", "🧸"],
      ["Story time", "📖"],
    ],
  },
};

export const REWARDS = [
  { title: "One more bedtime story", emoji: "📚", price: 8 },
  { title: "Be the car DJ", emoji: "🎶", price: 12 },
  { title: "Pancake breakfast", emoji: "🥞", price: 20 },
  { title: "Choose Friday's movie", emoji: "🍿", price: 50 },
  { title: "Camp in the living room", emoji: "⛺", price: 90 },
  { title: "A day at the zoo", emoji: "🦁", price: 150 },
];
