import "../noTelemetry.js";
import onnxProto from "onnx-proto";

const { default: ort } = await import("onnxruntime-node");

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;
const { FLOAT, INT8, INT64 } = TensorProto.DataType;
const DATA_TYPES = { Float32Array: FLOAT, Int8Array: INT8, BigInt64Array: INT64 };
const CONTRIB = "com.microsoft";
const CONTRIB_OPERATORS = ["DynamicQuantizeMatMul", "FastGelu", "MultiHeadAttention"];
const LARGEST_INLINE_BYTES = 1 << 16;

function attributeOf([name, value]) {
  const { AttributeType } = AttributeProto;
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value };
  if (Number.isInteger(value)) return { name, type: AttributeType.INT, i: value };
  return { name, type: AttributeType.FLOAT, f: value };
}

const floatValue = (name) => ({ name, type: { tensorType: { elemType: FLOAT } } });

/** Builds an ONNX graph with float inputs and one output, and runs it on ONNX Runtime. */
export function createGraph() {
  const node = [];
  const initializer = [];
  const input = [];
  const externalData = [];

  function constant(values, dims = [values.length]) {
    const name = `constant${initializer.length}`;
    const data = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
    const tensor = { name, dims, dataType: DATA_TYPES[values.constructor.name] };
    if (data.length <= LARGEST_INLINE_BYTES) {
      initializer.push({ ...tensor, rawData: data });
    } else {
      externalData.push({ path: name, data });
      initializer.push({
        ...tensor,
        dataLocation: TensorProto.DataLocation.EXTERNAL,
        externalData: [{ key: "location", value: name }]
      });
    }
    return name;
  }

  function apply(opType, inputs, attributes = {}) {
    const output = `value${node.length}`;
    node.push({
      opType,
      domain: CONTRIB_OPERATORS.includes(opType) ? CONTRIB : "",
      input: inputs,
      output: [output],
      attribute: Object.entries(attributes).map(attributeOf)
    });
    return output;
  }

  function encode(output) {
    return ModelProto.encode({
      irVersion: 8,
      opsetImport: [{ version: 17 }, { domain: CONTRIB, version: 1 }],
      graph: {
        name: "siglip",
        node,
        initializer: initializer.splice(0),
        input,
        output: [floatValue(output)]
      }
    }).finish();
  }

  return {
    constant,
    apply,
    integers: (...values) => constant(BigInt64Array.from(values, BigInt)),
    input(name) {
      input.push(floatValue(name));
      return name;
    },
    async compile(output, threads) {
      const session = await ort.InferenceSession.create(encode(output), {
        externalData: externalData.splice(0),
        intraOpNumThreads: threads,
        logSeverityLevel: 3,
        // Spinning threads would take cores from the text reader between runs.
        extra: { session: { intra_op: { allow_spinning: "0" } } }
      });
      return {
        async run(inputs) {
          const feeds = Object.entries(inputs).map(([name, { data, dims }]) => [
            name,
            new ort.Tensor("float32", data, dims)
          ]);
          return (await session.run(Object.fromEntries(feeds)))[output].data;
        },
        close: () => session.release()
      };
    }
  };
}
