import { useMutation } from "@tanstack/react-query";

import { usePreference, useSession, useUser } from "../../context/DeviceContext";
import { useServices } from "../../context/ServicesContext";
import { blankChild } from "../../domain/blankChild";
import { familyNameSchema } from "../../domain/schemas/accountForms";
import { childSchema } from "../../domain/schemas/child";
import { deviceTimeZone } from "../../services/deviceTimeZone";
import { enterFamily } from "../../services/enterFamily";
import { firstWeekday } from "../../services/firstWeekday";
import { createFamilyKey } from "../../services/keys";
import { newId } from "../../services/random";
import { useSchemaForm } from "../useEditor";

export const SETUP_STEPS = ["name", "pin", "child"];

/**
 * Each answer goes into a draft on the device before anything is sent, so a restart or a lost answer
 * resumes where it stopped. Once the family is open, `useFirstChild` takes the child from it.
 */
export function useFamilySetup() {
  const session = useSession();
  const { secrets } = useServices();
  const uid = useUser()?.uid;
  const [saved, saveDraft] = usePreference("setupDraft");
  const draft = saved && saved.uid === uid ? saved : { uid, step: "name", name: "" };
  const nameForm = useSchemaForm(familyNameSchema, { name: draft.name });
  const childForm = useSchemaForm(childSchema, draft.child ?? blankChild());
  const earlierStep = SETUP_STEPS[SETUP_STEPS.indexOf(draft.step) - 1];

  const creation = useMutation({
    async mutationFn(child) {
      await saveDraft({ ...draft, child: { ...child, id: newId() } });
      await enterFamily(session, "/family", {
        name: draft.name,
        pinHash: draft.pinHash,
        timeZone: deviceTimeZone(),
        weekStartsOn: firstWeekday(),
        keyCheck: await createFamilyKey(secrets),
      });
    },
  });

  const submitName = nameForm.handleSubmit(({ name }) =>
    saveDraft({ ...draft, name, step: "pin" }),
  );
  const submitChild = childForm.handleSubmit((child) => {
    if (!creation.isPending) creation.mutate(child);
  });

  return {
    step: draft.step,
    back: earlierStep && (() => saveDraft({ ...draft, step: earlierStep })),
    name: { control: nameForm.control, submit: () => submitName() },
    choosePin: (pinHash) => saveDraft({ ...draft, pinHash, step: "child" }),
    child: {
      form: childForm,
      submit: () => submitChild(),
      isBusy: creation.isPending,
      error: creation.error,
    },
  };
}
