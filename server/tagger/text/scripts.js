export const TESSERACT_LANGUAGES = "rus ukr bul srp ell ara fas heb hin ben tha kor vie".split(" ");
