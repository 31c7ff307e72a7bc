import { create } from "zustand";

/** The address last typed, carried between the sign-in screens without showing in their URLs. */
export const useTypedEmail = create(() => "");
