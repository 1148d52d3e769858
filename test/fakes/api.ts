import { ApiError } from '../../src/services/api/api';

/**
 * An `Api` of Jest mocks that serves `api.catalog`. While `api.isOffline` is set, every request
 * fails as it does without a connection. Tests give the other reads their responses.
 */
export function createFakeApi(catalog) {
  const createEndpoint = (respond = () => undefined) =>
    jest.fn(async (...args) => {
      if (api.isOffline) throw new ApiError('Network Error', null);
      return respond(...args);
    });

  const api = {
    serverUrl: 'https://sipdex.example',
    catalog,
    isOffline: false,
    getCatalog: createEndpoint(() => api.catalog),
    putRating: createEndpoint(),
    deleteRating: createEndpoint(),
    deleteAllRatings: createEndpoint(),
    getAverage: createEndpoint(() => ({ average: null, count: 0 })),
    watchAverage: jest.fn(() => () => {}),
    getChart: createEndpoint(() => ({ entries: [] })),
    submitBarcode: createEndpoint(),
    withdrawBarcode: createEndpoint(),
    recordEvent: createEndpoint(),
    createTierList: createEndpoint(() => {
      const slug = `slug${api.createTierList.mock.calls.length}`.padEnd(10, 'x');
      return { slug, url: `${api.serverUrl}/t/${slug}`, deleteToken: `token-${slug}` };
    }),
    getTierList: createEndpoint(() => Promise.reject(new ApiError('Not Found', 404))),
    deleteTierList: createEndpoint(),
  };
  return api;
}
