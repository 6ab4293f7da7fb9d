import { create as createAxios } from 'axios';
import { ApiError } from '../../utils/errors';

const TIMEOUT_MS = 15000;
const NOT_MODIFIED = 304;

/** Sends requests without a session. Every failure becomes an `ApiError`. */
export function createHttpClient(apiUrl) {
  const axiosInstance = createAxios({ baseURL: apiUrl, timeout: TIMEOUT_MS, validateStatus: null });

  async function sendRequest(config) {
    const label = `${config.method} ${config.url}`;
    const {
      status,
      headers,
      data: body,
    } = await axiosInstance.request(config).catch((error) => {
      throw new ApiError(`${label} received no response: ${error.message}`);
    });
    if (status === NOT_MODIFIED) return { isNotModified: true };
    if (body?.success === true) return { data: body.data, etag: headers.etag };
    // A proxy or a captive portal responds without the API's envelope.
    const errorBody = body?.success === false ? body : undefined;
    throw new ApiError(`${label} failed with status ${status}`, { status, body: errorBody });
  }

  return { sendRequest };
}
