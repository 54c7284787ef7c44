import { type ReactNode, useEffect, useState } from "react";
import { getPendingChanges } from "../../store/commitChange";
import { undoDismissed } from "../../store/undoSlice";
import { useAppDispatch } from "../common/storeHooks";

/** Mounts a form once earlier changes are committed, so that it never starts from outdated data. */
export const PendingChangesGate = ({ children }: { children: ReactNode }) => {
  const dispatch = useAppDispatch();
  const [pendingChanges] = useState(() => dispatch(getPendingChanges()));
  const [isOpen, setIsOpen] = useState(pendingChanges === undefined);
  useEffect(() => {
    pendingChanges?.then(() => setIsOpen(true));
  }, [pendingChanges]);
  useEffect(() => {
    if (isOpen) dispatch(undoDismissed());
  }, [dispatch, isOpen]);
  return isOpen && children;
};
