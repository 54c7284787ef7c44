import * as v from "@badrap/valita";
import { router } from "expo-router";
import { isValidTimestamp } from "../../models/rules/validation";

export const recapLinkSchema = v.object({
  time: v.number().assert(isValidTimestamp),
  showsSession: v.boolean(),
});

/** Opens the recap of the day, or of the play session, that contains `time`. */
export const openRecap = (time: number, showsSession = false) =>
  router.navigate({ pathname: "/recap", params: { of: JSON.stringify({ time, showsSession }) } });
