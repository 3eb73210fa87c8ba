def load_library_demo_data() -> None:
    pass
