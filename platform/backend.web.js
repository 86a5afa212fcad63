// The backend serves the built web app. Only Expo's development server is somewhere else.
export default (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin;
