import { tokensSchema, type Tokens } from '@kesedar/core/sync';
import type { Language } from '@kesedar/core/text';
import { api } from '~/shared/api';

const tokensFrom = async (path: string, body: object) =>
  tokensSchema.parse((await api.post(path, body)).data);

export const requestCode = (email: string, language: Language) =>
  api.post('/auth/login', { email, language });

export const redeemCode = (email: string, code: string) =>
  tokensFrom('/auth/login', { email, code });

export const renewTokens = ({ refreshToken }: Tokens) =>
  tokensFrom('/auth/refresh', { refreshToken });

export const revokeTokens = ({ refreshToken }: Tokens) =>
  api.post('/auth/logout', { refreshToken });
