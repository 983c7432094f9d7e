import type { UploadFile } from '../services/types';
import { baseApi } from './baseApi';
import type { UploadedImage } from './generated';

const uploadTimeoutMs = 60_000;

/** The generated `uploadImage` would send its multipart body as JSON. */
export const { useUploadPhotoMutation } = baseApi.injectEndpoints({
  endpoints: build => ({
    uploadPhoto: build.mutation<UploadedImage, UploadFile>({
      query: file => {
        const body = new FormData();
        body.append('file', file as Blob);
        return {
          url: '/images',
          method: 'POST',
          headers: { 'Content-Type': 'multipart/form-data' },
          body,
          timeoutMs: uploadTimeoutMs,
        };
      },
    }),
  }),
});
