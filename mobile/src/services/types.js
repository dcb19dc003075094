/**
 * The device adapters that an entry point passes to `App`.
 *
 * @typedef {object} Services
 * @property {string} apiBaseUrl Has no trailing slash.
 * @property {import('axios').AxiosRequestConfig['adapter']} httpAdapter
 * @property {(url: string) => WebSocket} createWebSocket
 * @property {() => string} generateId Returns a UUID.
 * @property {() => string} getTimeZone Returns an IANA name.
 * @property {SecureStorage} secureStorage
 * @property {KeyValueStorage} keyValueStorage
 * @property {Network} network
 * @property {Links} links
 * @property {MediaPicker} mediaPicker
 * @property {DocumentPicker} documentPicker
 * @property {FileStore} fileStore
 * @property {Uploader} uploader
 * @property {ImageCache} imageCache
 * @property {Sharing} sharing
 * @property {Haptics} haptics
 * @property {PushService} push
 * @property {import('react').ComponentType<DatePickerProps>} DatePicker
 * @property {import('react').ComponentType<VideoPlayerProps>} VideoPlayer
 */

/** @typedef {() => void} Unsubscribe */

/**
 * Holds the token on this device only. It enters no backup and survives no reinstall.
 *
 * @typedef {object} SecureStorage
 * @property {() => Promise<string | null>} getToken
 * @property {(token: string) => Promise<void>} setToken
 * @property {() => Promise<void>} clearToken
 */

/**
 * Keys that start with `device:` belong to the adapters.
 *
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {() => Promise<readonly string[]>} getAllKeys
 */

/**
 * @typedef {object} Network
 * @property {(listener: (isOnline: boolean) => void) => Unsubscribe} subscribe Calls `listener`
 *   with the current state soon after subscribing, and on each change.
 */

/**
 * @typedef {object} Links
 * @property {() => Promise<string | null>} getInitialUrl The URL that launched the app.
 * @property {(listener: (url: string) => void) => Unsubscribe} subscribe
 * @property {() => Promise<void>} openSettings Opens the app's page in the system settings.
 */

/**
 * @typedef {object} MediaFile
 * @property {string} uri A temporary file. Pass it to `fileStore.saveFile` to keep it.
 * @property {'photo' | 'video'} kind
 * @property {string} mimeType
 * @property {number} byteSize
 * @property {number | null} durationSec `null` for a photo. Android rounds down to whole seconds.
 */

/**
 * `unavailable` means that there is no camera, or that the selected item could not be read.
 *
 * @typedef {{ status: 'picked', files: MediaFile[] }
 *   | { status: 'cancelled' | 'denied' | 'unavailable' }} MediaPickerResult
 */

/**
 * @typedef {object} MediaPicker
 * @property {(options: { kind: 'any' | 'video', limit: number }) => Promise<MediaPickerResult>} pickFromLibrary
 * @property {(options: { kind: 'photo' | 'video' }) => Promise<MediaPickerResult>} capture
 */

/** @typedef {{ uri: string, name: string, mimeType: string, byteSize: number }} DocumentFile */

/**
 * @typedef {object} DocumentPicker
 * @property {() => Promise<{ status: 'picked', file: DocumentFile } | { status: 'cancelled' }>} pickCsv
 *   Resolves with a local copy. Rejects when the selected file cannot be copied.
 */

/**
 * Keeps files across restarts, outside backups. Persist a `path` and never a URI: iOS moves the
 * app's directory on each update.
 *
 * @typedef {object} FileStore
 * @property {(sourceUri: string, fileName: string) => Promise<string>} saveFile Copies the source
 *   and resolves with its `path`. Replaces a file that has the same `fileName`.
 * @property {(path: string) => string} getUri
 * @property {(path: string) => Promise<void>} deleteFile Also resolves when the file is missing.
 */

/**
 * @typedef {object} UploadRequest
 * @property {string} url
 * @property {Record<string, string>} headers
 * @property {Record<string, string | number | boolean | null>} [fields] Sent as text before the
 *   part named `file`. Null and undefined values are omitted.
 * @property {{ uri: string, name: string, mimeType: string }} file
 * @property {(fraction: number) => void} [onProgress]
 * @property {AbortSignal} [signal]
 */

/**
 * @typedef {object} Uploader
 * @property {(request: UploadRequest) => Promise<{ status: number, body: any }>} uploadFile Sends
 *   a multipart POST. Resolves for every HTTP status, with the parsed JSON or `null`. Rejects on a
 *   network failure, on abort, and with `code: 'file_missing'` when the file does not exist. Run
 *   one upload at a time: iOS holds the whole request body in memory.
 */

/** @typedef {{ clear: () => Promise<void> }} ImageCache */

/**
 * @typedef {object} DownloadRequest
 * @property {string} url
 * @property {Record<string, string>} headers
 * @property {string} fileName
 * @property {string} mimeType
 */

/**
 * Cancelling the share sheet is not an error.
 *
 * @typedef {object} Sharing
 * @property {(content: { title: string, message: string }) => Promise<void>} shareText
 * @property {(request: DownloadRequest) => Promise<{ status: number }>} shareDownload Opens the
 *   share sheet only for status 200. Rejects on a network failure.
 */

/** @typedef {{ playTap: () => void, playSuccess: () => void }} Haptics */

/** @typedef {{ type: 'notification', notificationId: string }} NotificationEvent */

/** @typedef {{ subscribe: (listener: (event: { type: string }) => void) => Unsubscribe }} Connection */

/**
 * @typedef {object} PushService
 * @property {(connection: Connection) => Unsubscribe} register
 * @property {(handler: (event: NotificationEvent) => void) => Unsubscribe} onMessage
 */

/**
 * Mount the picker to open it. iOS renders `renderContainer(picker)` and calls `onChange` on each
 * change. Android opens the system dialogs, calls `onChange` once if confirmed, then `onDismiss`.
 *
 * @typedef {object} DatePickerProps
 * @property {'date' | 'datetime'} mode
 * @property {Date} value
 * @property {Date} [minimumDate]
 * @property {Date} [maximumDate]
 * @property {'light' | 'dark'} colorScheme
 * @property {string} accentColor
 * @property {(date: Date) => void} onChange
 * @property {() => void} onDismiss
 * @property {(picker: import('react').ReactElement) => import('react').ReactNode} renderContainer
 */

/**
 * @typedef {object} VideoPlayerProps
 * @property {{ uri: string, headers?: Record<string, string> }} source
 * @property {boolean} isPaused
 * @property {number} rate
 * @property {import('react-native').StyleProp<import('react-native').ViewStyle>} style
 * @property {(event: { durationSec: number }) => void} onLoad
 * @property {(event: { positionSec: number }) => void} onProgress Also called after a seek.
 * @property {() => void} onEnd
 * @property {(error: Error) => void} onError
 * @property {import('react').Ref<{ seek: (positionSec: number) => void }>} [ref]
 */

export {};
