import uuid

import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="SyncState",
            fields=[
                (
                    "user",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        serialize=False,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                ("last_sequence_number", models.PositiveBigIntegerField(default=0)),
                ("generation_id", models.UUIDField(default=uuid.uuid4)),
                ("backup_deleted_at", models.DateTimeField(null=True)),
                ("last_backup_at", models.DateTimeField(null=True)),
                ("event_count", models.PositiveIntegerField(default=0)),
                ("event_delta_sum", models.IntegerField(default=0)),
            ],
        ),
        migrations.CreateModel(
            name="CompLink",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("record_id", models.UUIDField()),
                ("sequence_number", models.BigIntegerField()),
                ("updated_at", models.DateTimeField()),
                ("deleted", models.BooleanField()),
                ("title", models.TextField()),
                ("url", models.TextField()),
                (
                    "category",
                    models.TextField(
                        choices=[
                            ("website", "Website"),
                            ("instagram", "Instagram"),
                            ("facebook", "Facebook"),
                            ("x_twitter", "X Twitter"),
                            ("tiktok", "Tiktok"),
                            ("text", "Text"),
                            ("phone", "Phone"),
                            ("app", "App"),
                            ("raffle", "Raffle"),
                            ("email", "Email"),
                            ("postal", "Postal"),
                            ("youtube", "Youtube"),
                        ]
                    ),
                ),
                (
                    "recurrence",
                    models.TextField(
                        choices=[
                            ("daily", "Daily"),
                            ("weekly", "Weekly"),
                            ("monthly", "Monthly"),
                            ("oneoff", "Oneoff"),
                        ]
                    ),
                ),
                ("start_date", models.DateField()),
                ("closing_date", models.DateField(null=True)),
                ("last_entered_date", models.DateField(null=True)),
                ("skipped_date", models.DateField(null=True)),
                ("archived", models.BooleanField()),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(fields=["user", "sequence_number"], name="complink_sequence")
                ],
                "constraints": [
                    models.UniqueConstraint(fields=("user", "record_id"), name="complink_unique_id")
                ],
            },
        ),
        migrations.CreateModel(
            name="EntryEvent",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("record_id", models.UUIDField()),
                ("sequence_number", models.BigIntegerField()),
                ("day_date", models.DateField()),
                (
                    "category",
                    models.TextField(
                        choices=[
                            ("website", "Website"),
                            ("instagram", "Instagram"),
                            ("facebook", "Facebook"),
                            ("x_twitter", "X Twitter"),
                            ("tiktok", "Tiktok"),
                            ("text", "Text"),
                            ("phone", "Phone"),
                            ("app", "App"),
                            ("raffle", "Raffle"),
                            ("email", "Email"),
                            ("postal", "Postal"),
                            ("youtube", "Youtube"),
                        ]
                    ),
                ),
                ("delta", models.SmallIntegerField(choices=[(1, "Entry"), (-1, "Undo")])),
                ("created_at", models.DateTimeField()),
                ("link_id", models.UUIDField(null=True)),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(fields=["user", "sequence_number"], name="entryevent_sequence")
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("user", "record_id"), name="entryevent_unique_id"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("delta__in", [1, -1])), name="entryevent_valid_delta"
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="Win",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("record_id", models.UUIDField()),
                ("sequence_number", models.BigIntegerField()),
                ("updated_at", models.DateTimeField()),
                ("deleted", models.BooleanField()),
                ("day_date", models.DateField()),
                ("item", models.TextField()),
                ("value_pence", models.PositiveIntegerField(null=True)),
                ("promoter", models.TextField(null=True)),
                (
                    "category",
                    models.TextField(
                        choices=[
                            ("website", "Website"),
                            ("instagram", "Instagram"),
                            ("facebook", "Facebook"),
                            ("x_twitter", "X Twitter"),
                            ("tiktok", "Tiktok"),
                            ("text", "Text"),
                            ("phone", "Phone"),
                            ("app", "App"),
                            ("raffle", "Raffle"),
                            ("email", "Email"),
                            ("postal", "Postal"),
                            ("youtube", "Youtube"),
                        ],
                        null=True,
                    ),
                ),
                (
                    "notified_by",
                    models.TextField(
                        choices=[
                            ("email", "Email"),
                            ("dm", "Dm"),
                            ("phone", "Phone"),
                            ("text", "Text"),
                            ("post", "Post"),
                            ("announced", "Announced"),
                            ("other", "Other"),
                        ]
                    ),
                ),
                ("notes", models.TextField(null=True)),
                (
                    "delivery_status",
                    models.TextField(
                        choices=[
                            ("pending", "Pending"),
                            ("received", "Received"),
                            ("not_received", "Not Received"),
                        ],
                        null=True,
                    ),
                ),
                ("imported", models.BooleanField()),
                ("created_at", models.DateTimeField()),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [models.Index(fields=["user", "sequence_number"], name="win_sequence")],
                "constraints": [
                    models.UniqueConstraint(fields=("user", "record_id"), name="win_unique_id")
                ],
            },
        ),
    ]
