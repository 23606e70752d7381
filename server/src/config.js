import { cleanEnv, port, str, url } from 'envalid';

/**
 * @typedef {object} Config
 * @property {string} databaseUrl
 * @property {number} port
 * @property {string} logLevel
 * @property {string[]} corsOrigins Browser origins that may call the API. A phone needs none.
 */

const VARIABLES = {
  DATABASE_URL: url(),
  PORT: port({ default: 3000 }),
  LOG_LEVEL: str({ choices: ['debug', 'info', 'warn', 'error', 'silent'], default: 'info' }),
  CORS_ORIGINS: str({ default: '' }),
};

/** Names the variables only, because envalid's own messages quote values, which can be secrets. */
function throwOnInvalidVariables({ errors }) {
  const variableNames = Object.keys(errors);
  if (variableNames.length > 0) {
    throw new Error(`Missing or invalid environment variables: ${variableNames.join(', ')}`);
  }
}

/** @returns {Config} */
export function loadConfig(environment) {
  const variables = cleanEnv(environment, VARIABLES, { reporter: throwOnInvalidVariables });
  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    corsOrigins: variables.CORS_ORIGINS.split(/[\s,]+/).filter(Boolean),
  };
}
