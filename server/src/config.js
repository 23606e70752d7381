import { cleanEnv, makeValidator, str } from 'envalid';

import { RATE_LIMITS } from './rateLimits/limits.js';

/**
 * @typedef {object} Config
 * @property {string} databaseUrl
 * @property {string | undefined} host Undefined listens on every interface.
 * @property {number} port
 * @property {string} publicUrl Without a trailing slash.
 * @property {number} trustedProxyCount
 * @property {string} logLevel
 * @property {string[]} corsOrigins Browser origins that may call the API. A phone needs none.
 * @property {string} authSecret
 * @property {string} billingApiKey
 * @property {{ smtpUrl: string, from: string }} mail
 * @property {{ url: string, name: string, apiKey?: string, timeoutMs: number } | null} languageModel
 * @property {Record<keyof typeof RATE_LIMITS, number>} rateLimits The maximum count of each limit.
 */

const MIN_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;
const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;

function defineString({ isValid, ...options }) {
  return makeValidator((input) => {
    if (!isValid(input)) throw new Error('Invalid value');
    return input;
  })(options);
}

function defineUrl({ protocols, ...options }) {
  return defineString({ isValid: (input) => protocols.includes(new URL(input).protocol), ...options });
}

function defineInteger({ min, max = MAX_POSTGRES_INTEGER, ...options }) {
  return makeValidator((input) => {
    const value = Number(input);
    if (!Number.isInteger(value) || value < min || value > max) {
      throw new Error(`Expected an integer from ${min} to ${max}`);
    }
    return value;
  })(options);
}

const VARIABLES = {
  DATABASE_URL: defineUrl({ protocols: ['postgres:', 'postgresql:'] }),
  PUBLIC_URL: defineUrl({ protocols: ['http:', 'https:'] }),
  AUTH_SECRET: defineString({ isValid: (input) => input.length >= MIN_SECRET_LENGTH }),
  BILLING_API_KEY: defineString({ isValid: (input) => input.length >= MIN_SECRET_LENGTH }),
  SMTP_URL: defineUrl({ protocols: ['smtp:', 'smtps:'] }),
  MAIL_FROM: defineString({ isValid: (input) => input.includes('@') }),
  HOST: str({ default: undefined }),
  PORT: defineInteger({ min: 0, max: MAX_PORT, default: 3000 }),
  TRUSTED_PROXY_COUNT: defineInteger({ min: 0, default: 0 }),
  LOG_LEVEL: str({ choices: ['debug', 'info', 'warn', 'error', 'silent'], default: 'info' }),
  CORS_ORIGINS: str({ default: '' }),
  LANGUAGE_MODEL_URL: defineUrl({ protocols: ['http:', 'https:'], default: undefined }),
  LANGUAGE_MODEL_NAME: str({ default: undefined, requiredWhen: (variables) => variables.LANGUAGE_MODEL_URL }),
  LANGUAGE_MODEL_API_KEY: str({ default: undefined }),
  LANGUAGE_MODEL_TIMEOUT_MS: defineInteger({ min: 1, default: 12_000 }),
  ...Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, { defaultMaxCount }]) => [
      `RATE_LIMIT_${name}`,
      defineInteger({ min: 1, default: defaultMaxCount }),
    ]),
  ),
};

/** Names the variables only, because envalid's own messages quote values, which can be secrets. */
function throwOnInvalidVariables({ errors }) {
  const variableNames = Object.keys(errors);
  if (variableNames.length > 0) {
    throw new Error(`Missing or invalid environment variables: ${variableNames.join(', ')}`);
  }
}

/**
 * An empty variable counts as unset.
 * @returns {Config}
 */
export function loadConfig(environment) {
  const setVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const variables = cleanEnv(setVariables, VARIABLES, { reporter: throwOnInvalidVariables });
  const languageModel = {
    url: variables.LANGUAGE_MODEL_URL,
    name: variables.LANGUAGE_MODEL_NAME,
    apiKey: variables.LANGUAGE_MODEL_API_KEY,
    timeoutMs: variables.LANGUAGE_MODEL_TIMEOUT_MS,
  };
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
    corsOrigins: variables.CORS_ORIGINS.split(/[\s,]+/).filter(Boolean),
    authSecret: variables.AUTH_SECRET,
    billingApiKey: variables.BILLING_API_KEY,
    mail: { smtpUrl: variables.SMTP_URL, from: variables.MAIL_FROM },
    languageModel: languageModel.url ? languageModel : null,
    rateLimits: Object.fromEntries(
      Object.keys(RATE_LIMITS).map((name) => [name, variables[`RATE_LIMIT_${name}`]]),
    ),
  };
}
