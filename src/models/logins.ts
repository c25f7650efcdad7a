import { number, object, type InferType } from 'yup';

import {
  createEnumSchema,
  lineSchema,
  recordBaseSchema,
  textSchema,
} from './recordBase';

export const TOTP_ALGORITHMS = ['SHA1', 'SHA256', 'SHA512'] as const;
export const TOTP_DIGIT_COUNTS: readonly number[] = [6, 7, 8];

const totpSchema = object({
  /** Upper-case base32 without padding. */
  secret: lineSchema.matches(/^[A-Z2-7]+$/),
  issuer: lineSchema,
  account: lineSchema,
  digits: number().oneOf(TOTP_DIGIT_COUNTS).defined(),
  period: number().integer().min(1).defined(),
  algorithm: createEnumSchema(TOTP_ALGORITHMS),
});

export const loginSchema = recordBaseSchema.shape({
  type: createEnumSchema(['login']),
  title: lineSchema,
  website: lineSchema,
  username: lineSchema,
  password: lineSchema,
  notes: textSchema,
  totp: totpSchema.defined().nullable(),
});

export const API_CREDENTIAL_KINDS = ['token', 'ssh', 'dbUrl', 'other'] as const;

export const apiCredentialSchema = recordBaseSchema.shape({
  type: createEnumSchema(['apiCredential']),
  kind: createEnumSchema(API_CREDENTIAL_KINDS),
  title: lineSchema,
  secret: textSchema,
  notes: textSchema,
});

export type Totp = InferType<typeof totpSchema>;
export type Login = InferType<typeof loginSchema>;
export type ApiCredential = InferType<typeof apiCredentialSchema>;

/** The record types of the Logins tab. */
export const LOGIN_RECORD_TYPES = ['login', 'apiCredential'] as const;
export type LoginRecord = Login | ApiCredential;
