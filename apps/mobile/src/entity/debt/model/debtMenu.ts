import type { DebtKind } from '@kesedar/core/debt';
import type { WritePlan } from '~/shared/db';
import { i18n } from '~/shared/i18n';
import { recordMenu } from '~/shared/ui';

/** Edit and Delete, for the screen of any debt. */
export const debtMenu = (kind: DebtKind, id: string, removal: WritePlan) =>
  recordMenu(`/${kind}/${id}/edit`, removal, {
    edit: i18n.t(`${kind}s:form.edit`),
    remove: i18n.t(`${kind}s:remove`, { returnObjects: true }),
    removed: i18n.t(`${kind}s:removed`),
  });
