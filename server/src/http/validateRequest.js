import express from 'express';

import { ApiError } from './ApiError.js';
import { createViolationFinder, OPERATIONS } from './openApi.js';

// Fits the longest valid coach request: 41,000 characters of four bytes each.
const MAX_BODY_SIZE = '200kb';

const parseJsonBody = express.json({ limit: MAX_BODY_SIZE });

function rejectViolation(violation) {
  if (violation) throw new ApiError({ status: 400, code: 'invalid_request', message: violation });
}

function createPathParameterValidator({ name, schema }) {
  const findViolation = createViolationFinder(schema, name);

  return function validatePathParameter({ params }, _response, next) {
    rejectViolation(findViolation(params[name]));
    next();
  };
}

function createBodyValidator({ content }) {
  const findViolation = createViolationFinder(content['application/json'].schema, 'body');

  return function validateBody({ body }, _response, next) {
    if (body === undefined) {
      throw new ApiError({
        status: 415,
        code: 'unsupported_media_type',
        message: 'Expected an application/json body',
      });
    }
    rejectViolation(findViolation(body));
    next();
  };
}

/** Returns middleware that parses the JSON body and checks the request against its operation in openapi.yaml. */
export function validateRequest(operationId) {
  const { parameters = [], requestBody } = OPERATIONS.find(
    (operation) => operation.operationId === operationId,
  );
  return [...parameters.map(createPathParameterValidator), parseJsonBody, createBodyValidator(requestBody)];
}
