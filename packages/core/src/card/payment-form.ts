import { z } from 'zod';
import type { Day } from '../calendar';
import { dayField, kurusField } from '../form';

export const cardPaymentForm = (today: Day) =>
  z.object({ amount: kurusField(), date: dayField({ notAfter: today }) });
