import type { ModelManifest } from "@dogear/vision/ocr";

export interface RemoteFile {
  url: string;
  byteCount: number;
  sha256: string;
}

export interface PaddleSource {
  manifest: ModelManifest;
  /** Each archive holds one directory with `inference.onnx` and `inference.yml`. */
  detectionArchive: RemoteFile;
  recognitionArchive: RemoteFile;
}

const PADDLE_BASE_URL =
  "https://paddle-model-ecology.bj.bcebos.com/paddlex/official_inference_model/paddle3.0.0";

export const PADDLE_SOURCE: PaddleSource = {
  manifest: { name: "PP-OCRv6 small", pixelThreshold: 0.2, boxThreshold: 0.45, unclipRatio: 1.4 },
  detectionArchive: {
    url: `${PADDLE_BASE_URL}/PP-OCRv6_small_det_onnx_infer.tar`,
    byteCount: 9_891_840,
    sha256: "d218f6fbf0f1c23d2161bd6ac7f5eaa6104fa89955c09290497e31008e2618e4",
  },
  recognitionArchive: {
    url: `${PADDLE_BASE_URL}/PP-OCRv6_small_rec_onnx_infer.tar`,
    byteCount: 21_319_680,
    sha256: "d267ab077a44a0eedb1ea8f8c542d263f211de8e9d7a029bf9fcfff7e5a88fb1",
  },
};

export const RUSSIAN_DATA_SOURCE: RemoteFile = {
  url: "https://raw.githubusercontent.com/tesseract-ocr/tessdata_fast/4.1.0/rus.traineddata",
  byteCount: 3_861_738,
  sha256: "e16e5e036cce1d9ec2b00063cf8b54472625b9e14d893a169e2b0dedeb4df225",
};
