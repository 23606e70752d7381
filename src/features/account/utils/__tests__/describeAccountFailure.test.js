import { ApiError } from '@/api/ApiError';

import { describeAccountFailure } from '../describeAccountFailure';

it('gives a plain retry notice for a server error', () => {
  const message = describeAccountFailure(new ApiError({ code: 'service_unavailable', status: 503 }));

  expect(message).toBe('Something went wrong. Please try again in a moment.');
});

it('asks for a wait of one minute when the phone’s clock is past resetsAt', () => {
  const error = new ApiError({ code: 'rate_limited', status: 429, resetsAt: '2020-01-11T14:10:00.000Z' });

  expect(describeAccountFailure(error)).toBe('Too many tries for now. Please try again in 1 minute.');
});
