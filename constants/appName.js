export const APP_NAME = "Meme Search";
