export const DEMO_LOGIN = { email: "demo@example.com", password: "pennywren" };
export const DEMO_PIN = "2468";
