import { create, toBinary } from '@bufbuild/protobuf';
import { ModelProtoSchema, TensorProto_DataType as DataType } from 'onnx-buf';

type Step = [output: string, operator: string, ...inputs: string[]];

/**
 * A model that takes inputs of these names and shapes, and gives the result of its last step.
 * `sid` and inputs whose names end in `_ids` are integers, and a named dimension may have any size.
 */
export function tinyOnnx(inputs: Record<string, (number | string)[]>, steps: Step[]): Uint8Array {
  const input = Object.entries(inputs).map(([name, sizes]) => {
    const dim = sizes.map((size) => ({
      value:
        typeof size === 'string'
          ? { case: 'dimParam' as const, value: size }
          : { case: 'dimValue' as const, value: BigInt(size) },
    }));
    const elemType = /_ids$|^sid$/.test(name) ? DataType.INT64 : DataType.FLOAT;
    return { name, type: { value: { case: 'tensorType' as const, value: { elemType, shape: { dim } } } } };
  });
  const node = steps.map(([output, opType, ...input]) => ({ opType, input, output: [output] }));
  const graph = { name: 'tiny', input, node, output: [{ name: steps.at(-1)?.[0] }] };
  return toBinary(
    ModelProtoSchema,
    create(ModelProtoSchema, { irVersion: 8n, opsetImport: [{ version: 17n }], graph }),
  );
}
