import { useMutation } from "@tanstack/react-query";

import { useSession } from "../../context/DeviceContext";
import { useOpenFamily } from "../../context/FamilyContext";
import { useFamily } from "../useRecords";

export function useParents() {
  const { user } = useOpenFamily();
  const { parents, ownerUid } = useFamily();
  return parents.map((parent) => ({
    ...parent,
    isMe: parent.uid === user.uid,
    isOwner: parent.uid === ownerUid,
    isRemovable: user.uid === ownerUid && parent.uid !== ownerUid,
  }));
}

export function useInvite() {
  const { api } = useSession();
  return useMutation({ mutationFn: () => api.post("/family/invites") });
}

export function useParentRemoval(uid) {
  const { api } = useSession();
  const { sync } = useOpenFamily();
  return useMutation({
    async mutationFn() {
      await api.delete(`/family/parents/${uid}`).catch((error) => {
        if (error.code !== "not_found") throw error;
      });
      await sync();
    },
  });
}
