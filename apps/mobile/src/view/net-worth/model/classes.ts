import type { HoldingClass } from '@kesedar/core/worth';
import type { Colour, Tint } from '~/shared/theme';
import type { IconName } from '~/shared/ui';

export const CLASS_DISPLAYS: Record<HoldingClass, { icon: IconName; tone: Tint; bar: Colour }> = {
  metals: { icon: 'disc-outline', tone: 'gold', bar: 'amber' },
  securities: { icon: 'trending-up-outline', tone: 'info', bar: 'azure' },
  money: { icon: 'hourglass-outline', tone: 'gain', bar: 'action' },
};
