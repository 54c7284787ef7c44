import type { RefObject } from "react";
import { Observable } from "../../utils/Observable";

interface Point {
  x: number;
  y: number;
}

/** Refers to a control's press handler, or to undefined while it is disabled or unmounted. */
export type PressTarget = RefObject<(() => void) | undefined>;

export const DOUBLE_TAP_TIMEOUT_MS = 550;
/** Half the side of the square in which a second tap belongs to the first. */
export const DOUBLE_TAP_SLOP = 24;
// A press that is further from the last touch came from a screen reader or a keyboard.
const MAX_TAP_DURATION_MS = 1500;

/**
 * After each tap, shields the area around it. A tap on the shield goes to the control that got
 * the first tap if that is still available, and otherwise to nothing.
 */
export class TapGuard {
  readonly shieldCentre = new Observable<Point | undefined>(undefined);
  private lastTouch?: Point & { time: number };
  private target?: PressTarget;
  private timer?: ReturnType<typeof setTimeout>;

  recordTouch(point: Point) {
    this.lastTouch = { ...point, time: Date.now() };
  }

  handlePress(target: PressTarget) {
    // While JavaScript is busy, a phone delivers the second tap before the shield is drawn.
    if (this.isLastTouchShielded()) this.forwardPress();
    else this.pressTarget(target);
  }

  /** For a library's control, whose second tap has no further effect and need not be forwarded. */
  shieldLastTouch = () => this.pressTarget({ current: undefined });

  forwardPress = () => {
    if (this.target?.current) this.pressTarget(this.target);
    this.lastTouch = undefined;
  };

  /** Call when a screen, sheet or picker opens or closes: the tapped control may now be covered. */
  stopForwarding = () => {
    this.target = undefined;
  };

  private pressTarget(target: PressTarget) {
    const touch = this.lastTouch;
    this.lastTouch = undefined;
    if (touch && Date.now() - touch.time <= MAX_TAP_DURATION_MS) {
      this.target = target;
      this.shieldCentre.setValue(touch);
      clearTimeout(this.timer);
      // The timeout starts after the render that the press causes, however long that takes.
      this.timer = setTimeout(() => {
        this.timer = setTimeout(() => this.shieldCentre.setValue(undefined), DOUBLE_TAP_TIMEOUT_MS);
      }, 0);
    }
    target.current?.();
  }

  private isLastTouchShielded(): boolean {
    const { lastTouch } = this;
    const shieldCentre = this.shieldCentre.getValue();
    if (!lastTouch || !shieldCentre) return false;
    return (
      Math.abs(lastTouch.x - shieldCentre.x) < DOUBLE_TAP_SLOP &&
      Math.abs(lastTouch.y - shieldCentre.y) < DOUBLE_TAP_SLOP
    );
  }
}
