import { kurusText } from '@kesedar/core/form';
import {
  cardChoices,
  comparePurchase,
  depositEarnings,
  purchaseForm,
  type CardChoice,
  type Purchase,
} from '@kesedar/core/purchase';
import { router } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { cardRoutes } from '~/entity/card';
import { useDebts } from '~/entity/debt';
import { Assumptions } from '~/entity/forecast';
import { NumberField, useLiveErrors, useProposals, useSchemaForm } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Button, dotted, Header, Notice, Screen, showMenu } from '~/shared/ui';
import { InstalmentsField } from '~/widget/card-fields';
import { Effects } from '../Effects';
import { Verdict } from '../Verdict';

export function PurchaseView() {
  const { t } = useTranslation('planning', { keyPrefix: 'purchase' });
  const format = useFormat();
  const { accounts } = useDebts();
  const form = useSchemaForm(purchaseForm, {
    cashPrice: '',
    part: '',
    instalments: '6',
    earns: '',
  });
  const { values, proposed, isProposed } = useProposals(
    form,
    { earns: { from: [], value: () => depositEarnings(accounts.deposit) } },
    { editing: false }
  );
  const purchase = purchaseForm.safeParse(values).data;
  useLiveErrors(form);

  function addToCard(purchase: Purchase) {
    const choices = cardChoices(accounts.card, purchase);
    const open = ({ ledger }: CardChoice) =>
      cardRoutes(ledger).addPurchase({
        amount: kurusText(comparePurchase(purchase).total),
        instalments: String(purchase.instalments),
      });
    const [best, ...others] = choices;
    if (!best) return router.navigate('/card/new');
    if (others.length === 0) return open(best);
    return showMenu(
      t('add'),
      choices.map((choice) => ({
        label: choice.ledger.card.name,
        hint: dotted(
          t('firstPayment', { day: format.shortDay(choice.firstDue), days: choice.daysToPay }),
          !choice.fits && t('noRoom')
        ),
        icon: 'card-outline',
        tone: choice === best && choice.fits ? 'gain' : 'muted',
        onPress: () => open(choice),
      }))
    );
  }

  return (
    <FormProvider {...form}>
      <Screen
        className="gap-4 pt-2"
        header={<Header title={t('title')} />}
        footer={
          <Button
            label={t('add')}
            onPress={() => form.handleSubmit(addToCard)()}
            className="flex-1"
          />
        }>
        <NumberField name="cashPrice" label={t('cashPrice')} unit="TRY" />
        <NumberField name="part" label={t('part')} unit="TRY" />
        <InstalmentsField counts={['2', '3', '6', '9', '12']} />
        <NumberField
          {...proposed('earns')}
          label={t('earns')}
          hint={isProposed('earns') ? t('fromDeposits') : undefined}
          placeholder="0"
          unit={t('percentMonthly')}
        />
        {purchase ? (
          <>
            <Verdict purchase={purchase} />
            <Effects purchase={purchase} card={cardChoices(accounts.card, purchase)[0]} />
          </>
        ) : (
          <Notice icon="pricetags-outline" tone="muted" title={t('waiting')} />
        )}
        <Assumptions of="purchase" />
      </Screen>
    </FormProvider>
  );
}
