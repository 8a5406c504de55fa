ephah: A big basketful, used for measuring grain.
famine: A long time when there is not enough food.
glean, gleaned: To pick up the grain that the harvesters leave behind.
