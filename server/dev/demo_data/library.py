from awwab.library.catalogue import read_catalogue
from awwab.library.sources import replace_sources


def load_library_demo_data() -> None:
    replace_sources(read_catalogue())
