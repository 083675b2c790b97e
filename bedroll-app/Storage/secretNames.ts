export const SESSION_TOKEN = "session-token";
export const APP_PIN = "app-pin";
