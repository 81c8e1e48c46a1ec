"""Schemathesis requests, valid and invalid, against a server with no gateway configured.

CONTRACT_SEED and CONTRACT_EXAMPLES select another or a longer run.
"""

import os
from random import Random

import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from pydantic.alias_generators import to_snake
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from tests.support.servers import serve_in_thread
from throughline.app import create_api, create_app

SEED = int(os.environ.get("CONTRACT_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("CONTRACT_EXAMPLES", "6"))
REAL_ID_PROBABILITY = 0.9
CHECKS = [not_a_server_error, response_schema_conformance, status_code_conformance]


def insert_real_ids(value, resource_ids, random, name=""):
    if isinstance(value, dict):
        return {
            key: insert_real_ids(item, resource_ids, random, key) for key, item in value.items()
        }
    if isinstance(value, list):
        return [insert_real_ids(item, resource_ids, random, name) for item in value]
    if isinstance(value, str) and random.random() < REAL_ID_PROBABILITY:
        return resource_ids.get(to_snake(name), value)
    return value


def generate_cases(operation, mode, count):
    cases = []

    @seed(SEED)
    @settings(
        max_examples=count,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(generation_mode=mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def list_cases(operation):
    cases = generate_cases(operation, GenerationMode.POSITIVE, EXAMPLE_COUNT)
    if operation.body or operation.query:
        cases += generate_cases(operation, GenerationMode.NEGATIVE, EXAMPLE_COUNT // 2)
    return cases


def is_destructive(operation):
    return operation.method.upper() == "DELETE" or operation.path.endswith(("/cancel", "/delete"))


def test_no_response_is_a_5xx_or_outside_the_schema(runtime, org, resource_ids):
    description = create_api().openapi()
    # The test supplies the credentials; Schemathesis would generate invalid ones.
    del description["components"]["securitySchemes"]
    for path_item in description["paths"].values():
        for definition in path_item.values():
            definition.pop("security", None)
    schema = schemathesis.openapi.from_dict(description)
    operations = sorted((result.ok() for result in schema.get_all_operations()), key=is_destructive)
    random = Random(SEED)
    successful_operations = set()

    with serve_in_thread(create_app(runtime)) as url:
        for operation in operations:
            org.manager.start_session()
            for case in list_cases(operation):
                case.path_parameters = insert_real_ids(case.path_parameters, resource_ids, random)
                case.query = insert_real_ids(case.query, resource_ids, random)
                case.body = insert_real_ids(case.body, resource_ids, random)
                response = case.call(base_url=url, headers=org.manager.headers, timeout=120)
                case.validate_response(response, checks=CHECKS)
                if response.status_code < 300:
                    successful_operations.add(operation.label)

    assert len(successful_operations) > len(operations) / 2
