import ast
from pathlib import Path

import pennant

SOURCE_DIRECTORY = Path(pennant.__file__).parent
# The table in docs/architecture.md, from bottom to top.
LAYERS = (
    ("integrations",),
    ("core", "api_docs"),
    ("clubs", "auth"),
    ("members",),
    ("notifications",),
    ("payments",),
    ("bookings", "dues", "news", "events", "documents"),
    ("family", "calendar_feed"),
    ("admin", "account", "home", "webhooks", "migrations"),
)
LAYER_INDEXES = {package: index for index, layer in enumerate(LAYERS) for package in layer}


def list_imported_names(path):
    names = []
    for node in ast.walk(ast.parse(path.read_bytes())):
        if isinstance(node, ast.Import):
            names += [alias.name for alias in node.names]
        elif isinstance(node, ast.ImportFrom):
            names += [f"{node.module}.{alias.name}" for alias in node.names]
    return names


def test_package_imports_only_from_lower_layers():
    dependencies = {
        (path.relative_to(SOURCE_DIRECTORY).parts[0], name.split(".")[1])
        for path in SOURCE_DIRECTORY.glob("*/**/*.py")
        for name in list_imported_names(path)
        if name.startswith("pennant.")
    }

    violations = {
        (package, imported)
        for package, imported in dependencies
        if imported != package and LAYER_INDEXES[imported] >= LAYER_INDEXES[package]
    }

    assert violations == set()


def test_wheel_imports_nothing_that_stays_in_the_checkout():
    imported_packages = {
        name.split(".")[0]
        for path in SOURCE_DIRECTORY.rglob("*.py")
        for name in list_imported_names(path)
    }

    assert imported_packages & {"dev", "tests", "benchmarks"} == set()
