// A background task has to be defined as the app's script loads, before any screen.
import './src/entity/alert/api/background';
import 'expo-router/entry';
