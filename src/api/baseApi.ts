import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { isAxiosError, type AxiosInstance } from 'axios';
import { convertAxiosError, type ApiError } from './apiError';
import type { ErrorBody } from './generated';

interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
  headers?: Record<string, string>;
  timeoutMs?: number;
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, timeoutMs, ...request },
  { extra, signal },
) => {
  const { apiClient } = extra as { apiClient: AxiosInstance };
  try {
    const response = await apiClient.request<unknown>({
      ...request,
      data: body,
      timeout: timeoutMs,
      signal,
    });
    return { data: response.data };
  } catch (error) {
    if (isAxiosError<ErrorBody>(error)) {
      return { error: convertAxiosError(error) };
    }
    throw error;
  }
};

const tagTypes = [
  'Address',
  'Bonus',
  'Branch',
  'Favorite',
  'Member',
  'Menu',
  'Order',
  'Profile',
  'Queue',
  'Recommendation',
  'Reward',
  'Shop',
  'Support',
  'Town',
] as const;

export type TagType = (typeof tagTypes)[number];

export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  tagTypes,
  endpoints: () => ({}),
});
