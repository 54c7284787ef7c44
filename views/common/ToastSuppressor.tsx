import { type ToastLayout, useToastAnchor } from "./toastLayout";

/** Hides the floating toast while its screen is focused. */
export const ToastSuppressor = ({ toastLayout }: { toastLayout: ToastLayout }) => {
  useToastAnchor(toastLayout, undefined);
  return null;
};
