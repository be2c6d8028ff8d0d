import axios from 'axios';
import {detectPhotoType} from '../domain/photo';
import {ApiError} from './ApiError';

/**
 * @typedef {import('./schema').components['schemas']} Schemas
 * @typedef {{token: string, signal?: AbortSignal}} Credentials
 * @typedef {ReturnType<typeof createApi>} Api
 */

const SCHEMA_VERSION = 1;
const TIMEOUT_MS = 10_000;
// A timeout covers the whole transfer, and a full page needs more than 10 s on a weak signal.
const PULL_TIMEOUT_MS = 60_000;
const PHOTO_DOWNLOAD_TIMEOUT_MS = 120_000;
const MAX_ERROR_BYTES = 1024;
const MIN_UPLOAD_BYTES_PER_MS = 8;
const UNAUTHORIZED_CLOSE_CODE = 4401;

// A captive portal answers 200 with HTML, so a status of 2xx does not prove success.
function isNoContent({status}) {
  return status === 204;
}

function hasField(field) {
  return ({data}) => data?.[field] !== undefined;
}

function isPhoto({status, data}) {
  return status === 200 && detectPhotoType(data) !== null;
}

// With a binary response type, the JSON of an error also arrives as bytes. Hermes has no
// TextDecoder, and error codes are ASCII.
function parseBinaryResponse(content, _headers, status) {
  const bytes = new Uint8Array(content);
  return status < 300
    ? bytes.buffer
    : JSON.parse(String.fromCharCode(...bytes.subarray(0, MAX_ERROR_BYTES)));
}

function getUploadTimeout(byteCount) {
  return TIMEOUT_MS + Math.ceil(byteCount / MIN_UPLOAD_BYTES_PER_MS);
}

function createApiError({message, response}) {
  if (typeof response?.data?.code !== 'string') {
    return new ApiError('unreachable', message);
  }
  const retryAfterMs = Number(response.headers['retry-after']) * 1000 || null;
  return new ApiError(response.data.code, response.data.message, retryAfterMs);
}

/**
 * One function per endpoint. Each rejects with an ApiError.
 *
 * @param {string} baseUrl
 * @param {{adapter?: import('axios').AxiosAdapter, createSocket?: (url: string) => WebSocket}} [transport]
 */
export function createApi(
  baseUrl,
  {adapter, createSocket = url => new WebSocket(url)} = {},
) {
  const client = axios.create({
    adapter,
    baseURL: baseUrl,
    headers: {'Content-Type': 'application/json'},
    timeout: TIMEOUT_MS,
  });

  async function sendRequest({token, ...config}, isExpectedResponse) {
    const headers = {
      ...config.headers,
      ...(token && {Authorization: `Bearer ${token}`}),
    };
    const response = await client.request({...config, headers}).catch(error => {
      throw createApiError(error);
    });
    if (!isExpectedResponse(response)) {
      throw new ApiError(
        'unreachable',
        `${config.url} returned status ${response.status} without the documented body`,
      );
    }
    return response.data;
  }

  function requestCode(email) {
    return sendRequest(
      {method: 'post', url: '/auth/code', data: {email}},
      isNoContent,
    );
  }

  /** @returns {Promise<Schemas['VerifyResponse']>} */
  function verifyCode(email, code) {
    return sendRequest(
      {method: 'post', url: '/auth/verify', data: {email, code}},
      hasField('token'),
    );
  }

  /** @param {Credentials} credentials */
  function deleteSession(credentials) {
    return sendRequest(
      {...credentials, method: 'delete', url: '/auth/session'},
      isNoContent,
    );
  }

  /** @param {Credentials} credentials */
  function deleteAccount(credentials) {
    return sendRequest(
      {...credentials, method: 'delete', url: '/account'},
      isNoContent,
    );
  }

  /**
   * @param {Credentials} credentials
   * @param {Schemas['RecordCollections'] & {user: Schemas['User']}} page
   * @returns {Promise<Schemas['PushResponse']>}
   */
  function pushRecords(credentials, page) {
    const body = JSON.stringify({schemaVersion: SCHEMA_VERSION, ...page});
    return sendRequest(
      {
        ...credentials,
        method: 'post',
        url: '/sync/push',
        data: body,
        // The default transform would parse the string again.
        transformRequest: [],
        timeout: getUploadTimeout(body.length),
      },
      hasField('acceptedIds'),
    );
  }

  /**
   * @param {Credentials} credentials
   * @param {string|null} since
   * @returns {Promise<Schemas['PullResponse']>}
   */
  function pullRecords(credentials, since) {
    return sendRequest(
      {
        ...credentials,
        url: '/sync/pull',
        params: {since},
        timeout: PULL_TIMEOUT_MS,
      },
      hasField('syncedAt'),
    );
  }

  /**
   * @param {Credentials} credentials
   * @param {ArrayBuffer} content
   */
  function putPhoto(credentials, id, content) {
    return sendRequest(
      {
        ...credentials,
        method: 'put',
        url: `/photos/${id}`,
        data: content,
        headers: {'Content-Type': detectPhotoType(content)},
        timeout: getUploadTimeout(content.byteLength),
      },
      isNoContent,
    );
  }

  /**
   * @param {Credentials} credentials
   * @returns {Promise<ArrayBuffer>}
   */
  function getPhoto(credentials, id) {
    return sendRequest(
      {
        ...credentials,
        url: `/photos/${id}`,
        responseType: 'arraybuffer',
        transformResponse: parseBinaryResponse,
        timeout: PHOTO_DOWNLOAD_TIMEOUT_MS,
      },
      isPhoto,
    );
  }

  /**
   * @param {string} token
   * @param {{onSignal: (syncedAt: string) => void, onClose: (isUnauthorized: boolean) => void}} handlers
   * @returns {() => void} Closes the socket without calling `onClose`.
   */
  function openLiveSocket(token, {onSignal, onClose}) {
    const socket = createSocket(`${baseUrl.replace(/^http/, 'ws')}/sync/live`);
    socket.onopen = () => socket.send(JSON.stringify({token}));
    socket.onmessage = ({data}) => onSignal(JSON.parse(data).syncedAt);
    socket.onclose = ({code}) => onClose(code === UNAUTHORIZED_CLOSE_CODE);
    return () => {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    };
  }

  return {
    requestCode,
    verifyCode,
    deleteSession,
    deleteAccount,
    pushRecords,
    pullRecords,
    putPhoto,
    getPhoto,
    openLiveSocket,
  };
}
