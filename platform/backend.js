// The fallback reaches the development machine from the iOS simulator, or through `adb reverse`.
export default process.env.EXPO_PUBLIC_API_URL || "http://localhost:3000";
