import { open, writeFile, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import { create, toBinary } from '@bufbuild/protobuf';
import {
  ModelProtoSchema,
  TensorProto_DataLocation as DataLocation,
  TensorProtoSchema,
  type TensorProto,
} from 'onnx-buf';
import { describeValue, RUNTIME_DOMAIN, valuesReadBy, type Graph } from './graph';
import { stageFile, type Stage } from './stages';

const WEIGHTS_FILE = 'weights.bin';
const PAGE_BYTES = 16_384;

/** ONNX Runtime maps weights from a file of their own, so they load at once and all processes share one copy. */
async function moveToFile(tensor: TensorProto, file: FileHandle): Promise<TensorProto> {
  const { name, dims, dataType, rawData } = tensor;
  if (rawData.length < PAGE_BYTES) return tensor;
  const offset = Math.ceil((await file.stat()).size / PAGE_BYTES) * PAGE_BYTES;
  await file.write(rawData, 0, rawData.length, offset);
  const place = { location: WEIGHTS_FILE, offset, length: rawData.length };
  const externalData = Object.entries(place).map(([key, value]) => ({ key, value: String(value) }));
  return create(TensorProtoSchema, { name, dims, dataType, dataLocation: DataLocation.EXTERNAL, externalData });
}

/** Writes each stage as a model that starts from the whole model's inputs and the outputs of earlier stages. */
export async function writeStages(graph: Graph, stages: Stage[], folder: string): Promise<void> {
  const { irVersion, opsetImport, graph: original } = graph.model;
  const available = [...graph.inputs];
  const weights = await open(join(folder, WEIGHTS_FILE), 'w');
  try {
    for (const [index, { outputs }] of stages.entries()) {
      const node = graph.nodesFor(
        outputs,
        available.map(({ name }) => name),
      );
      const used = new Set(node.flatMap(valuesReadBy));
      const initializer: TensorProto[] = [];
      for (const [name, tensor] of graph.constants)
        if (used.has(name)) initializer.push(await moveToFile(tensor, weights));
      const input = available.filter(({ name }) => used.has(name));
      const output = outputs.map((name) => describeValue(name));
      // Known shapes decide which operators ONNX Runtime fuses, and so how it rounds.
      const valueInfo = original?.valueInfo.filter(({ name }) => used.has(name));
      const name = stageFile(index);
      const model = create(ModelProtoSchema, {
        irVersion,
        opsetImport: [...opsetImport, { domain: RUNTIME_DOMAIN, version: 1n }],
        graph: { name, node, initializer, input, output, valueInfo },
      });
      await writeFile(join(folder, name), toBinary(ModelProtoSchema, model));
      available.push(...outputs.map((signal) => describeValue(signal, [1, 'any', 'any'])));
    }
  } finally {
    await weights.close();
  }
}
