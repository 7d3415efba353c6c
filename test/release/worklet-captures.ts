import { existsSync } from 'node:fs';
import path from 'node:path';

import { type NodePath, transformFileSync, traverse } from '@babel/core';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const METRO_CALLER = { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes' };

const programsByFilePath = new Map<string, NodePath>();

/** Returns the module as Metro transforms it for a phone, with its import statements kept. */
function transformModule(filePath: string): NodePath {
  if (!programsByFilePath.has(filePath)) {
    const caller = { ...METRO_CALLER, supportsStaticESM: true };
    const { ast } = transformFileSync(filePath, { cwd: ROOT_DIRECTORY, caller, ast: true });
    traverse(ast, {
      Program(program) {
        program.scope.crawl();
        programsByFilePath.set(filePath, program);
      },
    });
  }
  return programsByFilePath.get(filePath);
}

/** Returns undefined for a package. */
function resolveImport(specifier: string, importerPath: string): string | undefined {
  const basePath = specifier.startsWith('@/')
    ? path.join(ROOT_DIRECTORY, 'src', specifier.slice(2))
    : path.resolve(path.dirname(importerPath), specifier);
  return [`${basePath}.ts`, `${basePath}.tsx`].find(existsSync);
}

/** Follows an import of a project module to the declaration that it exports. */
function resolveDeclaration(declaration: NodePath, filePath: string): NodePath | undefined {
  if (!declaration.isImportSpecifier()) {
    return declaration;
  }
  const modulePath = resolveImport(declaration.parent.source.value, filePath);
  const exportName = declaration.node.imported.name;
  return modulePath && transformModule(modulePath).scope.getBinding(exportName)?.path;
}

function isCapturedBeforeDefinition(capture: NodePath, declaration: NodePath): boolean {
  return (
    declaration.isVariableDeclarator() &&
    declaration.getFunctionParent() === capture.getFunctionParent() &&
    capture.getEarliestCommonAncestorFrom([capture, declaration]).isAncestor(capture)
  );
}

/** A worklet unpacks its captures in its body, after it has evaluated its default parameters. */
function isUsedInParameters(capture: NodePath): boolean {
  // The first capture of every worklet holds the code that the UI runtime evaluates.
  const [codeCapture] = capture.parentPath.container;
  const codeBinding = capture.scope.getProgramParent().getBinding(codeCapture.value.name);
  const { code } = codeBinding.path.get('init').evaluate().value;
  const parameterList = code.slice(code.indexOf('('), code.indexOf('){const{'));
  return parameterList.split(/\W+/).includes(capture.node.name);
}

function describeInvalidCapture(capture: NodePath, filePath: string): string | undefined {
  const binding = capture.scope.getBinding(capture.node.name);
  if (!binding) {
    return 'is a global of the JS thread';
  }
  if (isCapturedBeforeDefinition(capture, binding.path)) {
    return 'is captured before its definition';
  }
  if (isUsedInParameters(capture)) {
    return 'is used in a default parameter';
  }
  const declaration = resolveDeclaration(binding.path, filePath);
  const value = declaration?.isVariableDeclarator() ? declaration.get('init') : declaration;
  if (value?.isFunction()) {
    return 'is not a worklet';
  }
  return value?.isNewExpression() ? 'is a class instance' : undefined;
}

/** Lists the captures that fail only on the UI runtime. Props and parameters are not followed. */
export function findInvalidCaptures(filePath: string): string[] {
  const descriptions = [];
  transformModule(filePath).traverse({
    CallExpression(call) {
      // The transform replaces each worklet with a call that passes its captures to a factory.
      if (!call.node.callee.id?.name.endsWith('Factory')) {
        return;
      }
      const factorySource = call.toString();
      for (const property of call.get('arguments.0.properties')) {
        const { name } = property.node.value;
        const description = describeInvalidCapture(property.get('value'), filePath);
        if (description && !factorySource.includes(`scheduleOnRN(${name}`)) {
          descriptions.push(`${name} ${description}`);
        }
      }
    },
  });
  return descriptions;
}
