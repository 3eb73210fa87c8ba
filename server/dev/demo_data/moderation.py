def load_moderation_demo_data() -> None:
    pass
