import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { DEFAULT_SERVER_URL } from '../constants/server';
import { connectTo } from './api';
import { createDevice } from './device';

export const createThisDevice = () =>
  createDevice({
    storage: AsyncStorage,
    connect: connectTo,
    newId: randomUUID,
    defaultServerUrl: DEFAULT_SERVER_URL,
  });
