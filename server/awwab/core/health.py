from apiflask import APIBlueprint

from awwab.core.public_routes import allow_without_session
from awwab.core.schemas import ResponseSchema

blueprint = APIBlueprint("health", __name__)


class HealthResponse(ResponseSchema):
    status: str


@blueprint.get("/health")
@allow_without_session
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    return HealthResponse(status="ok")
