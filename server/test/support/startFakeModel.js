import { createServer } from 'node:http';

import express from 'express';

import { listenOnLoopback } from './listenOnLoopback.js';

export function createCompletion(message, finishReason = 'stop') {
  return { choices: [{ index: 0, message: { role: 'assistant', ...message }, finish_reason: finishReason }] };
}

/** A Chat Completions server. `handleResponse(response, requestIndex)` answers each request, or stalls it. */
export async function startFakeModel(testContext, handleResponse) {
  const requests = [];
  const app = express().post('/v1/chat/completions', express.json(), ({ headers, body }, response) => {
    requests.push({ headers, body });
    return handleResponse(response, requests.length - 1);
  });
  const url = `http://${await listenOnLoopback(testContext, createServer(app))}`;
  return { url, requests, environment: { LANGUAGE_MODEL_URL: url, LANGUAGE_MODEL_NAME: 'test-model' } };
}
