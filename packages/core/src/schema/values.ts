// Kept apart from the arithmetic on these values, which a launch runs without loading zod.
import { z } from 'zod';
import { CURRENCIES, MAX_KURUS } from '../money';
import { LANGUAGES } from '../text';

export const daySchema = z.iso.date();
export const instantSchema = z.iso.datetime();

export const decimalSchema = z.string().regex(/^\d{1,15}$|^\d{1,15}\.\d{1,9}$/);
export const positiveDecimalSchema = decimalSchema.regex(/[1-9]/);
export const kurusSchema = z.int().min(-MAX_KURUS).max(MAX_KURUS);
export const currencySchema = z.enum(CURRENCIES);

export const instrumentIdSchema = z.string().min(1).max(64);
export const languageSchema = z.enum(LANGUAGES);
