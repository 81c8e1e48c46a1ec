from throughline.core.runtime import Job

JOBS: list[Job] = []
