export function SecretGate({ children }) {
  return children;
}

export function SecretField() {
  return null;
}
