import { serializeParams } from './apiClient';

it.each([
  { params: { itemIds: ['a', 'b'] }, expected: 'itemIds=a%2Cb' },
  { params: { search: 'Korn & Co' }, expected: 'search=Korn%20%26%20Co' },
  { params: { offset: 0, active: false }, expected: 'offset=0&active=false' },
  { params: { cursor: '', itemIds: [], date: undefined }, expected: '' },
])('serializes $params as "$expected"', ({ params, expected }) => {
  expect(serializeParams(params)).toBe(expected);
});
