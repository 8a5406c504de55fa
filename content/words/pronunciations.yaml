Elimelech: ih-LIM-uh-lek
Mahlon: MAH-lon
Chilion: KIL-ee-on
Ephrathites: EF-ruh-thites
ephah: EE-fuh
