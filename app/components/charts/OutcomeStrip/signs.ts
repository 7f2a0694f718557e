import type { Theme } from '@config/theme';
import type { Shape } from '@libs/drawing';

import { circlePath, type Point } from '../paths';

/** A tick, a clock, a cross, a dash and an empty ring. */
export type Sign = 'good' | 'late' | 'bad' | 'none' | 'open';

export const SIGN_RADIUS = 11;

export const signShapes = (
  sign: Sign,
  centre: Point,
  { colors }: Theme,
): Shape[] => {
  const disc = circlePath(centre, SIGN_RADIUS);
  const ring = circlePath(centre, SIGN_RADIUS - 1);
  const glyph = (moves: string, color: string): Shape => ({
    path: `M${centre.x} ${centre.y}${moves}`,
    color,
    stroke: 2,
  });
  switch (sign) {
    case 'good':
      return [
        { path: disc, color: colors.goodFill },
        glyph('m-4.5 0.5l3 3l6 -7', colors.surface),
      ];
    case 'late':
      return [
        { path: disc, color: colors.gold },
        glyph('m0 -5v5.5l3.5 2.5', colors.onAccent),
      ];
    case 'bad':
      return [
        { path: ring, color: colors.danger, stroke: 2 },
        glyph('m-3.5 -3.5l7 7m0 -7l-7 7', colors.danger),
      ];
    case 'none':
      return [
        { path: disc, color: colors.well },
        glyph('m-4 0h8', colors.muted),
      ];
    case 'open':
      return [{ path: ring, color: colors.muted, stroke: 1.5, dash: [2, 4.3] }];
  }
};
