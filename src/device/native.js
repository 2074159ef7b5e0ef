// The one file that imports native libraries. The simulator builds an object of the same shape from stand-ins.
import 'react-native-get-random-values'
import * as fs from '@dr.pogodin/react-native-fs'
import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import Clipboard from '@react-native-clipboard/clipboard'
import NetInfo from '@react-native-community/netinfo'
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import * as Sentry from '@sentry/react-native'
import { AppState, PermissionsAndroid, Platform } from 'react-native'
import * as audioApi from 'react-native-audio-api'
import DeviceInfo from 'react-native-device-info'
import HapticFeedback from 'react-native-haptic-feedback'
import { NetworkInfo } from 'react-native-network-info'
import permissions from 'react-native-permissions'
import Share from 'react-native-share'
import TcpSocket from 'react-native-tcp-socket'
import { VolumeManager } from 'react-native-volume-manager'
import Zeroconf from 'react-native-zeroconf'
import settings from '../../app.json'

export const nativeLibraries = {
  config: { relayUrl: settings.relayUrl, sentryDsn: settings.sentryDsn, version: DeviceInfo.getVersion() },
  performance,
  Date,
  setTimeout,
  clearTimeout,
  crypto: globalThis.crypto,
  WebSocket: globalThis.WebSocket,
  AppState,
  PermissionsAndroid,
  Platform,
  audioApi,
  createAudioFileUtils: () => globalThis.createAudioFileUtils(),
  Clipboard,
  createAsyncStorage,
  DeviceInfo,
  fs,
  HapticFeedback,
  keepAwake: { activateKeepAwake, deactivateKeepAwake },
  NetInfo,
  NetworkInfo,
  permissions,
  Sentry,
  Share,
  TcpSocket,
  VolumeManager,
  Zeroconf
}
