import { baseApi } from './baseApi';
import type {
  IncidentList,
  ListRecommendationsApiArg,
  OrderList,
  OrderSummaryList,
  PointEntryList,
  RecommendationList,
  SearchBranchOrdersApiArg,
  SearchOrdersApiArg,
  StaffOrderList,
} from './generated';

const infiniteQueryOptions = {
  initialPageParam: '',
  getNextPageParam: (page: { nextCursor?: string }): string | undefined =>
    page.nextCursor,
};

/** The generator emits no infinite queries, so the lists with a cursor are declared here. */
export const {
  usePastOrdersInfiniteQuery,
  usePointEntriesInfiniteQuery,
  useBranchOrdersInfiniteQuery,
  useOrderSummariesInfiniteQuery,
  useIncidentsInfiniteQuery,
  useRecommendationsInfiniteQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    pastOrders: build.infiniteQuery<OrderList, void, string>({
      infiniteQueryOptions,
      query: ({ pageParam: cursor }) => ({
        url: '/orders',
        params: { scope: 'past', cursor },
      }),
      providesTags: ['Order'],
    }),
    pointEntries: build.infiniteQuery<PointEntryList, void, string>({
      infiniteQueryOptions,
      query: ({ pageParam: cursor }) => ({
        url: '/point-entries',
        params: { cursor },
      }),
      providesTags: ['Bonus'],
    }),
    branchOrders: build.infiniteQuery<
      StaffOrderList,
      SearchBranchOrdersApiArg,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg: { id, search }, pageParam: cursor }) => ({
        url: `/branches/${id}/orders`,
        params: { search, cursor },
      }),
      providesTags: (_data, _error, { id }) => [{ type: 'Queue', id }],
    }),
    orderSummaries: build.infiniteQuery<
      OrderSummaryList,
      SearchOrdersApiArg,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/operator/orders',
        params: { ...queryArg, cursor },
      }),
      providesTags: ['Support'],
    }),
    incidents: build.infiniteQuery<IncidentList, void, string>({
      infiniteQueryOptions,
      query: ({ pageParam: cursor }) => ({
        url: '/operator/incidents',
        params: { cursor },
      }),
      providesTags: ['Support'],
    }),
    recommendations: build.infiniteQuery<
      RecommendationList,
      ListRecommendationsApiArg,
      string
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/recommendations',
        params: { ...queryArg, cursor },
      }),
      providesTags: ['Recommendation'],
    }),
  }),
});
