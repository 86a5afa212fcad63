import { TESSERACT_LANGUAGES } from "./scripts.js";

const PADDLE = "https://huggingface.co/PaddlePaddle";
const DETECTOR = "PP-OCRv6_small_det_onnx";
const DETECTOR_REVISION = "28fe5895c24fd108c19eb3e8479f4ab385fbfc62";
const RECOGNISER = "PP-OCRv6_small_rec_onnx";
const RECOGNISER_REVISION = "b8f84f0b80c529de40b4fbb3544b84fa7233a513";
const TESSDATA = "https://raw.githubusercontent.com/tesseract-ocr/tessdata_fast/4.1.0";

const paddleFile = (repository, revision, name) => ({
  path: `PaddlePaddle/${repository}/${name}`,
  url: `${PADDLE}/${repository}/resolve/${revision}/${name}`,
  optional: true
});

export const PADDLE_FILES = {
  detector: paddleFile(DETECTOR, DETECTOR_REVISION, "inference.onnx"),
  recogniser: paddleFile(RECOGNISER, RECOGNISER_REVISION, "inference.onnx"),
  characters: paddleFile(RECOGNISER, RECOGNISER_REVISION, "inference.yml")
};

export const tesseractFile = (language) => ({
  path: `tesseract-ocr/tessdata_fast/${language}.traineddata`,
  url: `${TESSDATA}/${language}.traineddata`,
  optional: true
});

export const TEXT_MODEL_FILES = [
  ...Object.values(PADDLE_FILES),
  ...TESSERACT_LANGUAGES.map(tesseractFile)
];
